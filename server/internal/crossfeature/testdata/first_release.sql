-- A row in every table at schema version 100, the first release. Do not update it for later migrations.
-- All users have the password testkit.Password.

INSERT INTO users (id, email, password_hash, display_name, level, role, home_lat, home_lng, home_name, created_at) VALUES
    ('00000000-0000-4000-8000-000000000001', 'lena@example.com', '$2b$04$Firnline0ReleaseOne00e26SnzaEiKm06c2LK6RV0BGN.jdOWuqi', 'Lena', 'advanced', 'moderator', 46.62, 8.04, 'Grindelwald', '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000002', 'jonas@example.com', '$2b$04$Firnline0ReleaseOne00e26SnzaEiKm06c2LK6RV0BGN.jdOWuqi', 'Jonas', 'expert', 'guide', NULL, NULL, NULL, '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000013', 'urs@example.com', '$2b$04$Firnline0ReleaseOne00e26SnzaEiKm06c2LK6RV0BGN.jdOWuqi', 'Urs', 'beginner', 'climber', NULL, NULL, NULL, '2027-06-01T08:00:00Z');

INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES
    ('00000000-0000-4000-8000-000000000020', '00000000-0000-4000-8000-000000000001', '2027-06-01T08:00:00Z', '2028-06-01T08:00:00Z');

INSERT INTO rate_limits (key_hash, attempt_count, resets_at) VALUES
    ('5e88', 1, '2027-06-01T08:00:00Z');

INSERT INTO password_resets (user_id, code_hash, attempt_count, expires_at) VALUES
    ('00000000-0000-4000-8000-000000000002', '9f86', 0, '2027-06-01T08:00:00Z');

INSERT INTO jobs (id, kind, payload, attempt_count, run_at) VALUES
    ('00000000-0000-4000-8000-000000000021', 'mail.send', '{"to": "lena@example.com", "subject": "Queued before the upgrade", "body": "Hello"}', 0, '2027-06-01T08:00:00Z');

INSERT INTO media (id, owner_id, purpose, content_type, width, height, created_at) VALUES
    ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000001', 'post', 'image/jpeg', 2048, 1536, '2027-06-01T08:00:00Z');

INSERT INTO summits (id, name, altitude_m, difficulty, lat, lng, region, description, time_zone, route_type, created_by, created_at) VALUES
    ('00000000-0000-4000-8000-000000000003', 'Mönch', 4110, 'PD', 46.5586, 7.9972, 'Bernese Alps', '', 'Europe/Zurich', 'mountaineering', '00000000-0000-4000-8000-000000000001', '2027-06-01T08:00:00Z');

INSERT INTO gear_items (id, owner_id, name, category, weight_g, quantity, condition, expires_on, gear_type, is_consumable, is_weight_estimated, notes, created_at) VALUES
    ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000001', 'Half rope', 'rope', 2400, 2, 'good', '2030-05-01', NULL, false, false, 'Blue', '2027-06-01T08:00:00Z');

INSERT INTO kits (id, owner_id, name) VALUES
    ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', 'Glacier');

INSERT INTO kit_entries (kit_id, gear_item_id, quantity, worn_quantity) VALUES
    ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000004', 2, 0);

INSERT INTO outings (id, summit_id, organizer_id, start_at, ends_at, activity_type, meeting_point, max_participants, visibility, status, notes, created_at) VALUES
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000001', '2027-07-20T03:00:00Z', '2027-07-20T22:00:00Z', 'alpinism', 'Jungfraujoch', 4, 'private', 'planned', '', '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000001', '2027-06-10T03:00:00Z', '2027-06-10T22:00:00Z', 'alpinism', 'Kleine Scheidegg', 4, 'open', 'completed', '', '2027-06-01T08:00:00Z');

INSERT INTO participations (outing_id, user_id, status, created_at) VALUES
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000001', 'accepted', '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002', 'accepted', '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', 'accepted', '2027-06-01T08:00:00Z');

INSERT INTO checklist_entries (outing_id, user_id, gear_item_id, quantity, packed, worn_quantity, is_team, carrier_id, created_at) VALUES
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000004', 2, true, 0, true, '00000000-0000-4000-8000-000000000002', '2027-06-01T08:00:00Z');

INSERT INTO checklist_entries (outing_id, user_id, gear_item_id, quantity, packed, worn_quantity, is_team, created_at, is_frozen, frozen_name, frozen_category, frozen_weight_g, frozen_is_consumable, frozen_condition) VALUES
    ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000004', 1, true, 0, false, '2027-06-01T08:00:00Z', true, 'New half rope', 'rope', 2350, false, 'new');

INSERT INTO notifications (id, recipient_id, actor_id, kind, category, template, subject_type, subject_id, subject_name, detail, is_read, created_at) VALUES
    ('00000000-0000-4000-8000-000000000022', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 'post_commented', 'comments', '{actor} commented on your post', 'post', '00000000-0000-4000-8000-000000000009', 'Mönch', '', false, '2027-06-01T08:00:00Z');

INSERT INTO mail_opt_outs (user_id, category) VALUES
    ('00000000-0000-4000-8000-000000000001', 'team_gear');

INSERT INTO threads (id, outing_id, last_sequence, last_message_at) VALUES
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000006', 1, '2027-06-01T08:00:00Z');

INSERT INTO messages (id, thread_id, sequence, author_id, body, sent_at) VALUES
    ('00000000-0000-4000-8000-000000000023', '00000000-0000-4000-8000-000000000006', 1, '00000000-0000-4000-8000-000000000002', 'First train up?', '2027-06-01T08:00:00Z');

INSERT INTO thread_reads (thread_id, user_id, read_sequence) VALUES
    ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002', 1);

INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES
    ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000013', '2027-06-01T08:00:00Z');

INSERT INTO posts (id, author_id, summit_id, outing_id, caption, created_at) VALUES
    ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000007', 'Firm snow all the way.', '2027-06-01T08:00:00Z');

INSERT INTO post_photos (media_id, post_id, position) VALUES
    ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000009', 0);

INSERT INTO post_likes (post_id, user_id) VALUES
    ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000002');

INSERT INTO comments (id, post_id, author_id, body, created_at) VALUES
    ('00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000002', 'Well done!', '2027-06-01T08:00:00Z');

INSERT INTO report_cases (id, target_type, reported_user_id, status, created_at) VALUES
    ('00000000-0000-4000-8000-000000000010', 'user', '00000000-0000-4000-8000-000000000013', 'open', '2027-06-01T08:00:00Z');

INSERT INTO reports (case_id, reporter_id, reason, created_at) VALUES
    ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000002', 'Spam', '2027-06-01T08:00:00Z');

INSERT INTO guide_profiles (user_id, bio, specialties, languages, day_rate_cents, currency, area_name, lat, lng, radius_km, status, rejection_reason, submitted_at) VALUES
    ('00000000-0000-4000-8000-000000000002', 'Twelve years in the Valais.', '["alpinism"]', '["de", "en"]', 70000, 'CHF', 'Zermatt', 46.02, 7.75, 80, 'verified', '', '2027-06-01T08:00:00Z');

INSERT INTO bookings (id, guide_id, client_id, summit_id, outing_id, date, starts_at, ends_at, party_size, message, amount_cents, currency, status, due_at, created_at, authorized_at, accepted_at, paid_at) VALUES
    ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000006', '2027-07-20', '2027-07-19T22:00:00Z', '2027-07-20T22:00:00Z', 1, '', 70000, 'CHF', 'paid', '2027-07-20T22:00:00Z', '2027-06-01T08:00:00Z', '2027-06-01T08:00:00Z', '2027-06-01T08:00:00Z', '2027-06-01T08:00:00Z');

INSERT INTO payments (id, booking_id, status, card_token, reference, is_declined, key_version, failure_count, created_at) VALUES
    ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000011', 'captured', '', 'approve:1', false, 0, 0, '2027-06-01T08:00:00Z');

UPDATE bookings SET payment_id = '00000000-0000-4000-8000-000000000012';

INSERT INTO assistant_turns (user_id, id, role, text, kind, follow_ups, created_at) VALUES
    ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000025', 'user', 'How do I fit crampons?', NULL, NULL, '2027-06-01T08:00:00Z'),
    ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000026', 'assistant', 'Match the binding to the boot.', 'answer', '["Which boots?"]', '2027-06-01T08:00:00Z');

INSERT INTO assistant_usages (user_id, day_start, question_count) VALUES
    ('00000000-0000-4000-8000-000000000001', '2027-07-01T00:00:00Z', 1);

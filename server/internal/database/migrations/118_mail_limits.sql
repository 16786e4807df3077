-- +goose Up
-- 'sent' had a mail of its own, and counts towards the limits. 'held' waits for a digest.
ALTER TABLE notifications ADD COLUMN mail_status text NOT NULL DEFAULT 'none' CHECK (mail_status IN ('none', 'sent', 'held'));
CREATE INDEX notifications_sent_mail_idx ON notifications (actor_id, created_at) WHERE mail_status = 'sent';
CREATE INDEX notifications_held_mail_idx ON notifications (recipient_id, subject_id) WHERE mail_status = 'held';

-- The thread's last sequence when its member was last mailed about unread messages.
ALTER TABLE thread_reads ADD COLUMN mailed_sequence integer NOT NULL DEFAULT 0;
CREATE INDEX threads_last_message_at_idx ON threads (last_message_at);

-- +goose Down
DROP INDEX threads_last_message_at_idx;
ALTER TABLE thread_reads DROP COLUMN mailed_sequence;
ALTER TABLE notifications DROP COLUMN mail_status;

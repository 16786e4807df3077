import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Chip, StatColumn, Text } from '@/components/ui';
import { ACTIVITY_TYPE_LABELS } from '@/lib/labels';
import { useLengthFormatter } from '@/lib/length';
import { formatShortMoney } from '@/lib/money';
import { spacing } from '@/theme';

import { LANGUAGE_LABELS } from '../languages';

/** A guide's rate, area, languages, bio and specialties. */
export function ProfileDetails({ profile }: { profile: Schemas['GuideProfile'] }): ReactElement {
  const { formatDistance } = useLengthFormatter();
  const languageNames = profile.languages.map((code) => LANGUAGE_LABELS[code]).join(', ');
  return (
    <View style={styles.details}>
      <View style={styles.figures}>
        <StatColumn
          label="Day rate"
          value={formatShortMoney(profile.dayRateCents, profile.currency)}
        />
        <StatColumn label="Area" value={formatDistance(profile.radiusKm)} />
        {profile.maxPartySize !== undefined && (
          <StatColumn label="Party" value={`Up to ${profile.maxPartySize}`} />
        )}
        <StatColumn
          label="Languages"
          style={styles.languages}
          value={
            <Text variant="figureMedium" accessibilityLabel={languageNames}>
              {profile.languages.join(' ').toUpperCase()}
            </Text>
          }
        />
      </View>
      <Text selectable>{profile.bio}</Text>
      <View style={styles.section}>
        <Text variant="label">Specialties</Text>
        <View style={styles.chips}>
          {profile.specialties.map((specialty) => (
            <Chip key={specialty} label={ACTIVITY_TYPE_LABELS[specialty]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
  languages: { flexShrink: 1 },
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

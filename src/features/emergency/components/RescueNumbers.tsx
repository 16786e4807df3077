import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel, Icon, ListGroup, ListRow, Text } from '@/components/ui';
import { listCountries, type Country } from '@/lib/countries';
import { spacing } from '@/theme';

import { dialNumber } from '../dialNumber';

/** Lists the numbers of `country`, and those of the other countries on request. */
export function RescueNumbers({ country }: { country: Country | undefined }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const otherCountries = isExpanded ? listCountries().filter((other) => other !== country) : [];
  return (
    <>
      <GroupLabel label="Rescue numbers" />
      <ListGroup>
        {[...(country ? [country] : []), ...otherCountries].flatMap(({ name, rescueNumbers }) =>
          rescueNumbers.map(({ number, note }) => (
            <NumberRow key={name + number} countryName={name} number={number} note={note} />
          )),
        )}
        {!isExpanded && (
          <ListRow
            title={country ? 'Other countries' : 'Numbers by country'}
            trailing={<Icon name="chevron-down" size={17} color="textSecondary" />}
            onPress={() => {
              setIsExpanded(true);
            }}
          />
        )}
      </ListGroup>
    </>
  );
}

interface NumberRowProps {
  countryName: string;
  number: string;
  note: string | undefined;
}

function NumberRow({ countryName, number, note }: NumberRowProps): ReactElement {
  const title = countryName.replace(/^the /, '');
  return (
    <ListRow
      title={title}
      subtitle={note}
      label={[`${title}: call ${number}`, note].filter(Boolean).join('. ')}
      trailing={
        <View style={styles.number}>
          <Text variant="figureMedium">{number}</Text>
          <Icon name="call-outline" size={18} color="accent" />
        </View>
      }
      onPress={() => void dialNumber(number)}
    />
  );
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

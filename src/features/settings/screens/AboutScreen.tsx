import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen, GroupLabel, ListGroup, ListRow, Notice, StackHeader } from '@/components/ui';
import { LEGAL_PAGE_TITLES, useOpenLegalPage } from '@/features/account';

const LINKED_PAGES = ['privacy', 'terms', 'contact'] as const;

const SECTIONS: Record<string, Record<string, string>> = {
  'What we collect, and why': {
    'Email and password': 'To sign you in and send notices. The password is stored only as a hash.',
    'Name, level and photo':
      'So that partners and guides know who you are. Signed-in members see them.',
    'Gear and checklists':
      'Only you see them. Partners see the items you mark for the team, your load and your packing progress.',
    'Outings, messages and posts':
      'Shown to the people you share them with. Location tags are removed from photos.',
    'Home contact':
      'Their details and your trip plan are kept for the alarm, and the contact for next time.',
    Location:
      'Read only when you ask, to move the map, sort guides or show your coordinates. It is not stored or logged.',
    'Home area': 'Stored to about 1 km, and shown to nobody else.',
    'Bookings and certificates':
      'To arrange guided days. Only moderators see a certificate, and card numbers never reach our server.',
    'Assistant questions': 'Kept for your history. They are answered on our own server.',
  },
  'How it is handled': {
    'Encrypted in transit': 'Everything between your phone and Firnline travels over HTTPS.',
    'No ads, no selling':
      'Mapbox draws the map, so it sees the area you look at. Where cards are accepted, a card processor handles them.',
    'Yours to take or erase':
      'Download your data from Settings. Deleting your account erases your data within 30 days.',
  },
  'Data credits': {
    Places: 'GeoNames, under CC BY 4.0.',
    Summits:
      'Positions and altitudes include Wikidata and Open Peaks (CC0) and Natural Earth (public domain).',
    Map: '© Mapbox, © OpenStreetMap contributors.',
    'Time zones': '© OpenStreetMap contributors, under ODbL.',
    Spelling: 'SCOWL word list, © Kevin Atkinson.',
    'Type and icons':
      'DM Sans and DM Mono (OFL), Ionicons (MIT), Material Design Icons (Apache 2.0).',
  },
};

export function AboutScreen(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <FormScreen header={<StackHeader title="Privacy and about" />} contentStyle={styles.content}>
      <Notice
        icon="shield-checkmark"
        title="Firnline helps you plan"
        message="It doesn’t judge conditions or call rescue. Check official forecasts, and inspect your gear."
      />
      <GroupLabel label="Terms and contact" />
      <ListGroup>
        {LINKED_PAGES.map((page) => (
          <ListRow
            key={page}
            role="link"
            title={LEGAL_PAGE_TITLES[page]}
            hasChevron
            onPress={() => {
              openLegalPage(page);
            }}
          />
        ))}
      </ListGroup>
      {Object.entries(SECTIONS).flatMap(([label, rows]) => [
        <GroupLabel key={label} label={label} />,
        <ListGroup key={`${label} rows`}>
          {Object.entries(rows).map(([title, subtitle]) => (
            <ListRow key={title} title={title} subtitle={subtitle} />
          ))}
        </ListGroup>,
      ])}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });

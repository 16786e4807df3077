import { BookingFormScreen } from '@/features/bookings/screens/BookingFormScreen';
import { BookingScreen } from '@/features/bookings/screens/BookingScreen';
import { BookingsScreen } from '@/features/bookings/screens/BookingsScreen';
import { GuideApplicationScreen } from '@/features/guides/screens/GuideApplicationScreen';
import { GuideDashboardScreen } from '@/features/guides/screens/GuideDashboardScreen';
import { GuideProfileEditorScreen } from '@/features/guides/screens/GuideProfileEditorScreen';
import { GuideScreen } from '@/features/guides/screens/GuideScreen';
import { GuidesScreen } from '@/features/guides/screens/GuidesScreen';

import { Stack } from '../stack';

export const guidePaths = {
  Guides: 'guides',
  Guide: 'guides/:guideId',
  BookingForm: 'guides/:guideId/book',
  Bookings: 'bookings',
  Booking: 'bookings/:bookingId',
  GuideApplication: 'guide-application',
  GuideDashboard: 'guide-dashboard',
  GuideProfileEditor: 'guide-dashboard/profile',
};

export const guideRoutes = (
  <>
    <Stack.Screen name="Guides" getComponent={() => GuidesScreen} />
    <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
    <Stack.Screen name="BookingForm" getComponent={() => BookingFormScreen} />
    <Stack.Screen
      name="Booking"
      getComponent={() => BookingScreen}
      getId={({ params }) => params.bookingId}
    />
    <Stack.Screen name="Bookings" getComponent={() => BookingsScreen} />
    <Stack.Screen name="GuideApplication" getComponent={() => GuideApplicationScreen} />
    <Stack.Screen name="GuideDashboard" getComponent={() => GuideDashboardScreen} />
    <Stack.Screen name="GuideProfileEditor" getComponent={() => GuideProfileEditorScreen} />
  </>
);

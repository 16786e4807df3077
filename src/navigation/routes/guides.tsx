export type GuideParams = {
  Guides: { outingId?: string; summitId?: string; date?: string } | undefined;
  Guide: { guideId: string; outingId?: string; summitId?: string; date?: string };
  Booking: { bookingId: string };
  Bookings: undefined;
  GuideApplication: undefined;
  GuideDashboard: undefined;
};

export const guidePaths = {};

export const guideRoutes = <></>;

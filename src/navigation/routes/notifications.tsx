export type NotificationParams = {
  Activity: undefined;
  NotificationSettings: undefined;
};

export const notificationPaths = {};

export const notificationRoutes = <></>;

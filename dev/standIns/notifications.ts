import type { LocalNotification, NotificationPermission, Notifications } from '@/services';

const PERMISSION_KEY = 'standIn.notificationPermission';
const SCHEDULE_KEY = 'standIn.scheduledNotifications';
const BANNER_DURATION_MS = 6000;

const tapListeners = new Set<(url: string) => void>();

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

function showBanner({ title, body, url }: LocalNotification): void {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}. ${body}`;
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px;
    color-scheme: light dark; pointer-events: auto; border: 0; border-radius: 16px;
    font: 14px/20px system-ui; text-align: left; white-space: pre-line`;
  banner.addEventListener('click', () => {
    banner.remove();
    tapListeners.forEach((listener) => {
      listener(url);
    });
  });
  document.body.append(banner);
  setTimeout(() => {
    banner.remove();
  }, BANNER_DURATION_MS);
}

/**
 * Shows a notification as a banner in the page. The schedule is recorded in localStorage and never
 * fires. A request is granted unless the stored permission is "denied".
 */
export const notifications: Notifications = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      localStorage.setItem(PERMISSION_KEY, 'granted');
    }
    return getPermission();
  },
  async replaceScheduled(scheduled) {
    const isGranted = (await getPermission()) === 'granted';
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(isGranted ? scheduled : []));
  },
  async showNotification(notification) {
    if ((await getPermission()) === 'granted') {
      showBanner(notification);
    }
  },
  takeLaunchUrl: () => null,
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';
import type {
  LocalNotification,
  NotificationTarget,
  PushGateway,
} from '@/shared/adapters/PushGateway';

type FakeNotification = LocalNotification & { fireAt?: Date };

export type FakePush = PushGateway & {
  listNotifications(): FakeNotification[];
  /** A tap made before the app subscribes is delivered on subscription, as at a cold start. */
  tapNotification(notification: Pick<LocalNotification, 'target'>): void;
};

export function createFakePush(
  initialPermission: PermissionStatus = 'granted',
  promptAnswer: PermissionStatus = 'granted',
): FakePush {
  const notifications = new Map<string, FakeNotification>();
  let permission = initialPermission;
  let activeListener: ((target: NotificationTarget) => void) | null = null;
  let launchTarget: NotificationTarget | null = null;

  async function addNotification(notification: FakeNotification): Promise<void> {
    notifications.set(notification.id, notification);
  }

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    }),
    register: jest.fn(async () => {}),
    schedule: jest.fn(addNotification),
    present: jest.fn(addNotification),
    listIds: jest.fn(async () => [...notifications.keys()]),
    cancel: jest.fn(async (id) => void notifications.delete(id)),
    onReceive(listener) {
      activeListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => (activeListener = null);
    },
    listNotifications: () => [...notifications.values()],
    tapNotification({ target }) {
      if (activeListener) activeListener(target);
      else launchTarget = target;
    },
  };
}

import { getMe, updateMe } from '@chalkline/domain/users';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { toast, toastSaveFailure } from '@/services/feedback';
import { usePushState } from '@/services/push/subscription';
import { Card } from '../ui/Card';
import { Toggle } from '../ui/Choices';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';

const channels = [
  { channel: 'push', label: 'Push notifications' },
  { channel: 'sms', label: 'SMS copies' },
  { channel: 'email', label: 'E-mail copies' },
] as const;

export function NotificationSettings() {
  const { services } = useProfile();
  const online = useOnline();
  const read = useRead(getMe, {});
  const saveSettings = useWrite(updateMe);
  const permissionDenied = usePushState((state) => state.permissionDenied);

  function getHint(channel: (typeof channels)[number]['channel']) {
    if (!services[channel]) return 'Not set up here. Messages stay in the app.';
    return channel === 'push' && permissionDenied
      ? "Blocked in this device's settings. Messages stay in the app."
      : undefined;
  }

  return (
    <Section title="Notifications">
      <Loaded read={read}>
        {({ notifications }) => (
          <Card>
            {channels.map(({ channel, label }) => (
              <Toggle
                key={channel}
                label={label}
                hint={getHint(channel)}
                disabled={!services[channel] || !online}
                value={services[channel] && notifications[channel]}
                onChange={(enabled) =>
                  saveSettings({ notifications: { [channel]: enabled } }).then(
                    () => toast(`${label} turned ${enabled ? 'on' : 'off'}`),
                    toastSaveFailure,
                  )
                }
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

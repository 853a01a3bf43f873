import { Fragment, type ReactNode } from 'react';

import { MINUTES_PER_DAY } from '@/core/calendar';
import { createMoment } from '@/core/moment';
import type { NotificationRequest } from '@/services/notifier';

import type { BrowserFakes } from '../devEnvironment';
import { createNamedZone } from '../fakeClock';
import type { FakeNotifierOptions } from '../fakeNotifier';
import { PanelButton, PanelLine, PanelSection } from './PanelControls';

const CLOCK_STEPS = {
  '+15 min': 15,
  '+1 hour': 60,
  '+12 hours': 720,
  '+1 day': MINUTES_PER_DAY,
  '+1 week': 7 * MINUTES_PER_DAY,
};
const ZONE_NAMES = ['America/Los_Angeles', 'America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

const DOSE_ACTIONS = ['open', 'log', 'skip'] as const;

/** The controls for the clock, the notifier and the database, which only the browser fakes. */
export function renderBrowserSections({
  clock,
  device,
  notifier,
  faults,
}: BrowserFakes): ReactNode {
  const { options } = notifier;
  const { dateTime, zone } = clock.getNow();
  const pending = notifier.listPending();
  const delivered = notifier.listDelivered();
  const advanceToNextNotification = (): void => {
    const [nextRequest] = notifier.listPending();
    if (nextRequest) clock.setEpochMs(nextRequest.fireAt.getTime());
  };
  const describeRequest = ({ fireAt, title, body }: NotificationRequest): string =>
    `${createMoment(fireAt.getTime(), zone).dateTime}  ${title}: ${body}`;
  const setOptions = (changes: Partial<FakeNotifierOptions>): void => {
    Object.assign(options, changes);
    device.returnToForeground();
  };
  const isDenied = options.permission === 'denied';

  return (
    <>
      <PanelSection title="Clock">
        <PanelLine>{dateTime}</PanelLine>
        {Object.entries(CLOCK_STEPS).map(([label, minuteCount]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => clock.advanceMinutes(minuteCount)}
          />
        ))}
        {pending.length > 0 && (
          <PanelButton label="To next notification" onPress={advanceToNextNotification} />
        )}
        <PanelButton label="Return to foreground" onPress={device.returnToForeground} />
      </PanelSection>
      <PanelSection title="Time zone (until a reload)">
        {ZONE_NAMES.map((name) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => clock.setZone(createNamedZone(name))}
          />
        ))}
      </PanelSection>
      <PanelSection title="Faults">
        <PanelButton
          label="Deny notifications"
          isOn={isDenied}
          onPress={() => setOptions({ permission: isDenied ? 'granted' : 'denied' })}
        />
        <PanelButton
          label="Deny exact alarms"
          isOn={!options.allowsExactAlarms}
          onPress={() => setOptions({ allowsExactAlarms: !options.allowsExactAlarms })}
        />
        <PanelButton
          label="Notifier fails"
          isOn={options.isFailing}
          onPress={() => setOptions({ isFailing: !options.isFailing })}
        />
        <PanelButton
          label="Database fails"
          isOn={faults.isDatabaseFailing}
          onPress={() => Object.assign(faults, { isDatabaseFailing: !faults.isDatabaseFailing })}
        />
      </PanelSection>
      <PanelSection title={`Fired notifications (${delivered.length})`}>
        {delivered.map((request) => (
          <Fragment key={request.id}>
            <PanelLine>{describeRequest(request)}</PanelLine>
            {DOSE_ACTIONS.filter(
              (action) => action === 'open' || request.target.kind === 'dose',
            ).map((action) => (
              <PanelButton
                key={action}
                label={action}
                onPress={() => notifier.respond(request, action)}
              />
            ))}
          </Fragment>
        ))}
      </PanelSection>
      <PanelSection title={`Pending notifications (${pending.length})`}>
        {pending.map((request) => (
          <PanelLine key={request.id}>{describeRequest(request)}</PanelLine>
        ))}
      </PanelSection>
    </>
  );
}

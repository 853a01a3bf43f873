import { createWidget } from 'expo-widgets';

import { EMPTY_CONTENT } from '@/widgets/widgetContent';
import { widgetThemes } from '@/widgets/widgetTheme';

import appJson from '../../../app.json';
import { getTodayWidgetModule } from '../../../modules/today-widget';
import { nativeWidgetPublisher as iosPublisher } from '../nativeWidgetPublisher.ts';
import { nativeWidgetPublisher as androidPublisher } from '../nativeWidgetPublisher.android';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('../../../modules/today-widget');

const [[widgetName]] = createWidget.mock.calls;
const [{ value: iosWidget }] = createWidget.mock.results;
const timeline = [{ startsAtMs: 1000, content: EMPTY_CONTENT }];

test('the iOS widget has the name and URL scheme that app.json declares', () => {
  const [, { widgets }] = appJson.expo.plugins.find((plugin) => plugin[0] === 'expo-widgets');

  expect(widgets).toMatchObject([{ name: widgetName }]);
  expect(EMPTY_CONTENT.url.split(':')[0]).toBe(appJson.expo.scheme);
});

test('iOS gets each entry with its date and both themes', async () => {
  await iosPublisher.publish(timeline);

  expect(iosWidget.updateTimeline).toHaveBeenCalledWith([
    { date: new Date(1000), props: { content: EMPTY_CONTENT, themes: widgetThemes } },
  ]);
});

test('Android gets the timeline as JSON', async () => {
  const publish = jest.fn();
  getTodayWidgetModule.mockReturnValue({ publish });

  await androidPublisher.publish(timeline);

  expect(JSON.parse(publish.mock.lastCall[0])).toEqual(timeline);
});

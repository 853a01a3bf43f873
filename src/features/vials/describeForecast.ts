import type { ProtocolOverview } from '@/core/model';
import type { VialForecast } from '@/core/vialForecast';
import type { Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';

/** The forecast in plain words; null when there is no dose to say anything about. */
export function describeForecast(
  protocol: ProtocolOverview,
  forecast: VialForecast | null,
  { formatDate }: Formatter,
): string | null {
  const forecastText = text.vials.forecast;
  if (!forecast) return protocol.state === 'paused' ? forecastText.paused : forecastText.finished;

  const { lastCoveredAt, firstUncoveredAt, dosesLeftAtUseBy } = forecast;
  if (!firstUncoveredAt)
    return lastCoveredAt && forecastText.coversCourse(formatDate(lastCoveredAt));
  const uncoveredDate = formatDate(firstUncoveredAt);
  if (!lastCoveredAt) return forecastText.nextDose(uncoveredDate);
  return dosesLeftAtUseBy > 0
    ? forecastText.outlastsUseBy(dosesLeftAtUseBy, uncoveredDate)
    : forecastText.runsOut(formatDate(lastCoveredAt), uncoveredDate);
}

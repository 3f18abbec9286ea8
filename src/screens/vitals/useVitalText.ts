import { useTranslation } from 'react-i18next';

import type { VitalType } from '../../../server/src/domain/records';
import type { VitalValues } from '../../../server/src/domain/vitals';
import { formatNumber } from '../../i18n/formatter';
import { getFractionDigits, roundVitalValue } from '../../lib/vitals/vitalTypes';

interface VitalText {
  getName(type: VitalType): string;
  getUnit(type: VitalType): string;
  /** `128/82` or `36.0`. */
  formatValues(values: VitalValues): string;
  /** `128/82 mmHg`. */
  formatValuesWithUnit(values: VitalValues): string;
  /** `Blood pressure 128/82 mmHg`. */
  describeVital(values: VitalValues): string;
}

function formatValue(type: VitalType, value: number): string {
  const hasExtraDecimals = roundVitalValue(type, value) !== value;
  return formatNumber(value, hasExtraDecimals ? undefined : getFractionDigits(type));
}

function formatValues({ type, value1, value2 }: VitalValues): string {
  const values = value2 === null ? [value1] : [value1, value2];
  return values.map((value) => formatValue(type, value)).join('/');
}

export function useVitalText(): VitalText {
  const { t } = useTranslation('vitals');
  const getName = (type: VitalType): string => t(`types.${type}`);
  const getUnit = (type: VitalType): string => t(`units.${type}`);
  const formatValuesWithUnit = (values: VitalValues): string =>
    `${formatValues(values)} ${getUnit(values.type)}`;
  return {
    getName,
    getUnit,
    formatValues,
    formatValuesWithUnit,
    describeVital: (values) => `${getName(values.type)} ${formatValuesWithUnit(values)}`,
  };
}

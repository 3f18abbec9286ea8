import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import type { SummaryCell, SummaryColumn, SummaryRow } from '../../lib/summary/types';
import { useTheme } from '../../themes/ThemeProvider';

const EMPHASIS_TONES = { high: 'danger', low: 'warning', caution: 'warning' } as const;

interface TableRowProps {
  columns: SummaryColumn[];
  row: SummaryRow;
}

/** A row of the document's table, folded into lines by the role of each column. */
export function TableRow({ columns, row }: TableRowProps): ReactElement {
  const { isStacked } = useTheme();
  const listCells = (...roles: SummaryColumn['role'][]): (SummaryColumn & SummaryCell)[] =>
    columns.flatMap((column, index) => {
      const cell = row.cells[index];
      return cell?.text && roles.includes(column.role) ? [{ ...column, ...cell }] : [];
    });
  const details = listCells('detail', 'count');
  const isValueAlone = listCells('unit', 'status').length === 0;

  return (
    <View accessible className="gap-1 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {listCells('title').map(({ label, text }) => (
          <Text key={label} weight="medium" className={isStacked ? 'w-full' : 'min-w-[35%] flex-1'}>
            {text}
          </Text>
        ))}
        <View
          className={`max-w-full flex-row flex-wrap items-center gap-x-1.5 ${isStacked ? '' : 'ml-auto'}`}
        >
          {listCells('value').map(({ label, text }) => (
            <Fragment key={label}>
              {isValueAlone && (
                <Text variant="caption" color="muted">
                  {label}
                </Text>
              )}
              <Text variant="heading" weight="bold" className="max-w-full">
                {text}
              </Text>
            </Fragment>
          ))}
          {listCells('unit').map(({ label, text }) => (
            <Text key={label} variant="caption" color="muted" className="max-w-full">
              {text}
            </Text>
          ))}
          {listCells('status').map(({ label, text, emphasis }) => (
            <Badge
              key={label}
              label={text}
              tone={emphasis ? EMPHASIS_TONES[emphasis] : 'neutral'}
            />
          ))}
        </View>
      </View>
      {listCells('text').map(({ label, text }) => (
        <Text key={label}>{text}</Text>
      ))}
      {details.length > 0 && (
        <View className="flex-row flex-wrap gap-x-4">
          {details.map(({ label, text }) => (
            <Text key={label} variant="caption" color="muted" className="max-w-full">
              {`${label} `}
              <Text variant="caption">{text}</Text>
            </Text>
          ))}
        </View>
      )}
      {row.note !== null && (
        <View className="rounded-control bg-background px-3 py-2">
          <Text variant="caption">{row.note}</Text>
        </View>
      )}
    </View>
  );
}

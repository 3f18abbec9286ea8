import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Prescription, TestResult } from '../../../server/src/domain/clinical';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { listVisitItems, type VisitItem } from '../../lib/clinical/grouping';
import { TabList } from '../shell/TabScreen';
import { ClinicalHeader, type ClinicalHeaderProps } from './ClinicalHeader';
import { PrescriptionRow } from './PrescriptionRow';
import { TestResultRow } from './TestResultRow';
import { VisitSlice } from './VisitSlice';

const SEGMENTS = ['tests', 'prescriptions'] as const;
const SEGMENT_ICONS = { tests: FlaskConical, prescriptions: Pill };

type ClinicalRecord = TestResult | Prescription;

function getRecordDate(record: ClinicalRecord): string {
  return 'testDate' in record ? record.testDate : record.prescribedOn;
}

export function ClinicalList({ profile, data, refresh }: ClinicalHeaderProps): ReactElement {
  const { t } = useTranslation('clinical');
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('tests');
  const records: ClinicalRecord[] = data[segment];
  const items = useMemo(() => listVisitItems(records, getRecordDate), [records]);

  function renderItem({ item }: { item: VisitItem<ClinicalRecord> }): ReactElement {
    const { record } = item;
    return (
      <VisitSlice item={item}>
        {'testDate' in record ? (
          <TestResultRow
            result={record}
            title={record.item}
            onPress={() => navigation.navigate('TestHistory', { profile, item: record.item })}
          />
        ) : (
          <PrescriptionRow prescription={record} />
        )}
      </VisitSlice>
    );
  }

  return (
    <TabList
      data={items}
      keyExtractor={(item) => item.record.id}
      renderItem={renderItem}
      onPull={refresh.refreshCache}
      ListHeaderComponent={
        <View className="gap-gap pb-gap">
          <ClinicalHeader profile={profile} data={data} refresh={refresh} />
          <SegmentedControl
            label={t('segmentsLabel')}
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </View>
      }
      ListEmptyComponent={
        <View className="pb-gap">
          <EmptyState
            icon={SEGMENT_ICONS[segment]}
            title={t(`${segment}.emptyTitle`)}
            message={t(`${segment}.emptyMessage`)}
          />
        </View>
      }
      ListFooterComponent={
        <Card className="gap-3">
          <Text variant="caption" color="muted">
            {t('wrongPerson.message')}
          </Text>
          <Button
            variant="tinted"
            label={t('wrongPerson.action')}
            onPress={() => navigation.navigate('ProfileForm', { profile })}
          />
        </Card>
      }
    />
  );
}

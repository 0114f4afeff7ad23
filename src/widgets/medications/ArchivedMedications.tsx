import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ScheduledMedication} from '../../features/medications/medicationQueries';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {spacing} from '../../shared/ui/theme';
import {MedicationRow} from './MedicationRow';
import {RestoreButton} from './RestoreButton';

export const ArchivedMedications = ({
  medications,
}: {
  medications: readonly ScheduledMedication[];
}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isList>
      <ListRow
        icon="archive"
        title={t('medications:archivedGroup', {count: medications.length})}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        medications.map(medication => (
          <View key={medication.id}>
            <MedicationRow medication={medication} />
            <View style={styles.action}>
              <RestoreButton medication={medication} />
            </View>
          </View>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

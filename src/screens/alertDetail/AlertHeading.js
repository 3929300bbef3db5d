import { StyleSheet, View } from 'react-native';
import {
  SEVERITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { TimeText } from '../../components/TimeText';
import { getAlertTitle } from '../../domain/alert';
import { formatAge, formatLongAge } from '../../domain/timeFormat';
import { spacing } from '../../theme/metrics';

const LONG_TITLE_LENGTH = 90;

export function AlertHeading({ alert }) {
  const title = getAlertTitle(alert);

  return (
    <View style={styles.heading}>
      <View style={styles.chips}>
        <Chip {...SEVERITY_APPEARANCE[alert.severity]} />
        <Chip {...STATUS_APPEARANCE[alert.status]} />
        <TimeText
          time={alert.createdAt}
          format={formatAge}
          spokenFormat={formatLongAge}
        />
      </View>
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'headline' : 'title'}
        selectable
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

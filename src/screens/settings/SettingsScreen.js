import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TabHeader } from '../../components/TabHeader';
import { ToastArea, ToastSpacer } from '../../components/toast/ToastArea';
import { useReadinessChecks } from '../../hooks/useReadiness';
import { GUTTER } from '../../theme/metrics';
import { ConnectionSection } from './ConnectionSection';
import { NotificationsSection } from './NotificationsSection';
import { ReadinessSummary } from './ReadinessSummary';
import { UnpairSection } from './UnpairSection';
import { VersionFooter } from './VersionFooter';

export function SettingsScreen() {
  const checks = useReadinessChecks();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <>
      <TabHeader title="Settings" />
      <ToastArea>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          {checks.length > 0 && <ReadinessSummary checks={checks} />}
          <NotificationsSection checks={checks} />
          <ConnectionSection />
          <UnpairSection />
          <VersionFooter />
          <ToastSpacer />
        </ScrollView>
      </ToastArea>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER } });

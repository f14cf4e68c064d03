import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { useScreenSnapshot } from '@/hooks/useScreenSnapshot';
import { ActionButton } from '../common/ActionButton';
import { IconButton } from '../common/IconButton';
import { MessageCard } from '../common/MessageCard';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';
import { AddProjectButton } from '../projects/AddProjectButton';
import { openNewProjectForm } from '../projects/openNewProjectForm';
import { CounterPanel } from './CounterPanel';
import { MoneySummary } from './MoneySummary';
import { NextDeadlines } from './NextDeadlines';

export function DashboardScreen(): ReactElement {
  const { projects } = useScreenSnapshot();
  const { today } = useCalendar();
  const { formatHeadingDate } = useFormatters();
  const hasProjects = projects.length > 0;

  return (
    <ScrollScreen
      header={
        <ScreenTitleBar
          title="Dashboard"
          summary={formatHeadingDate(today)}
          action={
            <IconButton
              icon="settings-outline"
              accessibilityLabel="Settings"
              onPress={() => router.navigate('/settings')}
            />
          }
        />
      }
      floatingButton={
        hasProjects && (
          <ActionButton
            label="New project"
            icon="add"
            onPress={openNewProjectForm}
            style={styles.quickAdd}
          />
        )
      }
    >
      <CounterPanel projects={projects} />
      <MoneySummary projects={projects} />
      {hasProjects ? (
        <NextDeadlines projects={projects} />
      ) : (
        <View style={styles.emptyState}>
          <MessageCard
            title="No projects yet"
            message={'Add a job as soon as it’s agreed.\nEverything stays on this phone.'}
          >
            <AddProjectButton />
            <ActionButton
              label="Restore from a backup"
              appearance="plain"
              onPress={() => router.navigate('/settings/restore')}
            />
          </MessageCard>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: space.xl },
  quickAdd: {
    paddingRight: space.lg + space.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.borderStrong,
    borderColor: colors.brass,
    boxShadow: boxShadows.floating,
  },
});

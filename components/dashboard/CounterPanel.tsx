import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, space } from '@/constants/designTokens';
import { useCalendar } from '@/contexts/RegionalContext';
import type { JoinedProject } from '@/types/model';
import { filterProjects } from '@/utils/projectFilters';
import { StitchedPanelBackground } from '../decoration/StitchedPanelBackground';
import { GrommetCounter } from './GrommetCounter';

const COUNTERS = [
  { label: 'Active', filter: 'all' },
  { label: 'Due this week', filter: 'dueThisWeek' },
  { label: 'Overdue', filter: 'overdue' },
] as const;

interface CounterPanelProps {
  projects: JoinedProject[];
}

export function CounterPanel({ projects }: CounterPanelProps): ReactElement {
  const calendar = useCalendar();
  return (
    <View style={styles.panel}>
      <StitchedPanelBackground material="canvas" cornerRadius={radii.sheet} />
      {COUNTERS.map(({ label, filter }) => (
        <GrommetCounter
          key={filter}
          label={label}
          filter={filter}
          count={filterProjects(projects, filter, calendar).length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingTop: space.lg + space.sm,
    paddingBottom: space.lg + space.xxs,
    marginBottom: space.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.canvasRaised,
    boxShadow: boxShadows.button,
  },
});

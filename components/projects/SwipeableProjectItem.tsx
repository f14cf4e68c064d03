import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';
import { colors, durationsMs, sizes, space } from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { JoinedProject } from '@/types/model';
import { CardPocket } from '../common/CardPocket';
import { TouchTarget } from '../common/TouchTarget';
import { ProjectCardButton } from './ProjectCardButton';
import { SwipeActionPanel } from './SwipeActionPanel';
import { getSwipeActions, type SwipeAction, type SwipeSign } from './swipeActions';
import { useFullSwipeGesture } from './useFullSwipeGesture';
import { useRowExitAnimation, type RowExitRegistry } from './useRowExitAnimation';

const SETTLE_ANIMATION = { duration: durationsMs.short, dampingRatio: 1 };

interface SwipeableProjectItemProps {
  project: JoinedProject;
  exitRegistry: RowExitRegistry;
}

export const SwipeableProjectItem = memo(function SwipeableProjectItem({
  project,
  exitRegistry,
}: SwipeableProjectItemProps): ReactElement {
  const { playHaptic } = usePlatformServices();
  const projectActions = useProjectActions();
  const { isRunning: isCommitting, runExclusively } = useExclusiveTask();
  const { rowStyle, cardStyle, measureRow, playExit, reverseExit } = useRowExitAnimation(
    project.id,
    exitRegistry,
  );
  const swipeableRef = useRef<SwipeableMethods>(null);
  // True from the start of a drag until the card is closed again.
  const [isDisplaced, setIsDisplaced] = useState(false);
  const [revealedSign, setRevealedSign] = useState<SwipeSign | 0>(0);
  const [crossedSign, setCrossedSign] = useState<SwipeSign | 0>(0);

  const actions = getSwipeActions(project);
  const findAction = (sign: number): SwipeAction | undefined =>
    actions.find((action) => action.sign === sign);
  const revealedAction = findAction(revealedSign);

  function commitAction(action: SwipeAction | undefined): void {
    if (!action) return;
    void runExclusively(async () => {
      await playExit(action.sign);
      const isSaved = await (action.name === 'delete'
        ? projectActions.deleteProject(project)
        : projectActions.applyTransition(project.id, action.name));
      if (isSaved) return;
      setCrossedSign(0);
      swipeableRef.current?.close();
      reverseExit();
    });
  }

  const fullSwipeGesture = useFullSwipeGesture({
    testId: `swipe-${project.id}`,
    restingOffset: revealedSign * sizes.swipeAction,
    onCrossCommitDistance(sign) {
      if (findAction(sign || crossedSign)) playHaptic('threshold');
      setCrossedSign(sign);
    },
    onCommit: (sign) => commitAction(findAction(sign)),
  });

  function renderPanel(sign: SwipeSign): ReactElement | undefined {
    const action = findAction(sign);
    return (
      action && (
        <SwipeActionPanel
          action={action}
          isVisible={isDisplaced}
          isPastCommitDistance={crossedSign === sign}
        />
      )
    );
  }

  return (
    <GestureDetector gesture={fullSwipeGesture} touchAction="pan-y">
      <Animated.View style={rowStyle} onLayout={measureRow}>
        <CardPocket>
          <Swipeable
            ref={swipeableRef}
            simultaneousWithExternalGesture={fullSwipeGesture}
            animationOptions={SETTLE_ANIMATION}
            containerStyle={styles.swipeable}
            renderLeftActions={() => renderPanel(1)}
            renderRightActions={() => renderPanel(-1)}
            onSwipeableOpenStartDrag={() => setIsDisplaced(true)}
            onSwipeableWillOpen={(direction) =>
              setRevealedSign(direction === SwipeDirection.RIGHT ? 1 : -1)
            }
            onSwipeableWillClose={() => setRevealedSign(0)}
            onSwipeableClose={() => setIsDisplaced(false)}
          >
            <Animated.View style={cardStyle}>
              <ProjectCardButton
                project={project}
                canOpen={() => !isDisplaced && !isCommitting}
                accessibilityActions={actions.map(({ name, accessibilityLabel }) => ({
                  name,
                  label: accessibilityLabel,
                }))}
                onAccessibilityAction={({ nativeEvent }) =>
                  commitAction(actions.find(({ name }) => name === nativeEvent.actionName))
                }
              />
            </Animated.View>
          </Swipeable>
          {/* Swipeable's invisible right panel covers the left one, so the button is above both. */}
          {revealedAction && (
            <TouchTarget
              accessibilityLabel={revealedAction.accessibilityLabel}
              onPress={() => commitAction(revealedAction)}
              style={[styles.revealedButton, revealedSign === 1 ? styles.left : styles.right]}
              pressedStyle={styles.revealedButtonPressed}
            />
          )}
        </CardPocket>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  revealedButton: { position: 'absolute', top: 0, bottom: space.xl, width: sizes.swipeAction },
  revealedButtonPressed: { backgroundColor: colors.highlight },
  left: { left: 0 },
  right: { right: 0 },
});

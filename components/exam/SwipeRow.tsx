import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const ACTION_WIDTH = 88;

interface Props extends PropsWithChildren {
  onDragChange: (isDragging: boolean) => void;
  onSwiped: () => void;
}

export function SwipeRow({ onDragChange, onSwiped, children }: Props): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={() => (
          <View
            testID="swipe-action"
            style={[styles.action, { backgroundColor: colors.wrongTint }]}
          >
            <Icon name="trash-outline" color="wrong" size={24} />
          </View>
        )}
        onSwipeableOpenStartDrag={() => onDragChange(true)}
        onSwipeableClose={() => onDragChange(false)}
        onSwipeableWillOpen={() => {
          swipeable.current?.close();
          onSwiped();
        }}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: 'stretch' },
  action: {
    width: ACTION_WIDTH,
    borderRadius: radius.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

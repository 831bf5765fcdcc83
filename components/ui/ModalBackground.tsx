import { createContext, type PropsWithChildren, useContext, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

// The default serves a modal that is opened from inside another, which hides the background already.
const AddModalCountContext = createContext((_increment: number) => {});

/** Hides `children` from TalkBack, which ignores `aria-modal`, while they show a sheet or dialog. */
export function ModalBackground({ children }: PropsWithChildren) {
  const [modalCount, addModalCount] = useReducer((count, increment) => count + increment, 0);

  return (
    <AddModalCountContext value={addModalCount}>
      {/* A collapsable view would move its native children each time that it is hidden. */}
      <View collapsable={false} aria-hidden={modalCount > 0} style={styles.background}>
        {children}
      </View>
    </AddModalCountContext>
  );
}

/** Hides the enclosing `ModalBackground` while the calling component is mounted. */
export function useHideBackground(): void {
  const addModalCount = useContext(AddModalCountContext);
  useEffect(() => {
    addModalCount(1);
    return () => addModalCount(-1);
  }, [addModalCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});

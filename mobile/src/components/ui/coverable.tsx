import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

/** What hides the app's content, such as the lock screen, or null. */
export const CoverContext = createContext<ReactNode>(null);

/**
 * Draws the current cover over `children`, which stay mounted but get no touches and are hidden
 * from screen readers. A native modal is above every view, so each modal has its own.
 */
export function Coverable({ children }: { children: ReactNode }) {
  const cover = use(CoverContext);
  const isCovered = cover !== null;
  return (
    <>
      <View
        aria-hidden={isCovered}
        // Otherwise React Native flattens the view, and recreates its children when it is hidden.
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <CoverContext value={null}>{cover}</CoverContext>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useState, type ReactNode} from 'react';
import {Platform, View} from 'react-native';

/** Counts one sheet as open until the returned function is called. */
type RegisterOpenSheet = () => () => void;

export const SheetHostContext = createContext<RegisterOpenSheet | null>(null);

/** Draws the sheets of `children` above them, and hides `children` from TalkBack while one is open. */
export function SheetHost({children}: {children: ReactNode}): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback<RegisterOpenSheet>(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  // Android has no equivalent of accessibilityViewIsModal, which Sheet sets for iOS.
  const isHidden = Platform.OS === 'android' && openSheetCount > 0;

  // Without collapsable={false}, each change would re-parent the navigator's native views.
  return (
    <SheetHostContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={isHidden} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

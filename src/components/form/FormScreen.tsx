import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {CARD_GAP, HEADER_GAP} from '../../constants/theme';
import {useBottomMargin} from '../../hooks/app/useBottomMargin';
import {EdgeFade} from '../layout/EdgeFade';
import {StackHeader, type StackHeaderProps} from '../layout/StackHeader';

// Leaves room for an error message under the focused field.
const FIELD_CLEARANCE = 44;

export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

interface FormScreenProps extends StackHeaderProps {
  /** The submit button. It moves up with the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** A screen of fields that keeps the focused one clear of the keyboard and the footer. */
export function FormScreen({
  footer,
  children,
  ...headerProps
}: FormScreenProps): ReactNode {
  const bottomMargin = useBottomMargin();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOverlap = bottomMargin - CARD_GAP;

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(y - CARD_GAP, 0)}),
      );
    }
  }, []);

  return (
    <View className="flex-1 bg-background">
      <StackHeader {...headerProps} />
      <View className="flex-1">
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight - keyboardOverlap + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={{flex: 1}}>
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-4 px-5 pb-6 pt-2">
            <ScrollToFieldContext value={scrollToField}>
              {children}
            </ScrollToFieldContext>
          </View>
        </KeyboardAwareScrollView>
        <EdgeFade edge="top" height={HEADER_GAP} />
      </View>
      <KeyboardStickyView offset={{opened: keyboardOverlap}}>
        <View>
          <EdgeFade edge="bottom" height={CARD_GAP} />
        </View>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          className="gap-2 bg-background px-5 pt-2"
          style={{paddingBottom: bottomMargin}}>
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

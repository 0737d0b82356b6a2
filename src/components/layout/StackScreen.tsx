import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {CARD_GAP, HEADER_GAP, PAGE_MARGIN} from '../../constants/theme';
import {useBottomMargin} from '../../hooks/app/useBottomMargin';
import {ContentInsetsContext} from '../../hooks/app/useContentInsets';
import {EdgeFade} from './EdgeFade';
import {StackHeader, type StackHeaderProps} from './StackHeader';

interface StackScreenProps extends StackHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  header,
  footer,
  children,
  ...headerProps
}: StackScreenProps): ReactNode {
  const bottomMargin = useBottomMargin();
  const paddingBottom = footer ? CARD_GAP : bottomMargin;
  const contentInsets = useMemo(
    () => ({
      paddingTop: HEADER_GAP,
      paddingBottom,
      paddingHorizontal: PAGE_MARGIN,
    }),
    [paddingBottom],
  );

  return (
    <View className="flex-1 bg-background">
      {/* The keyboard covers the home indicator, so the offset removes that part of the margin. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={CARD_GAP - bottomMargin}
        style={{flex: 1}}>
        {header ?? <StackHeader {...headerProps} />}
        <View className="flex-1">
          <ContentInsetsContext value={contentInsets}>
            {children}
          </ContentInsetsContext>
          {!header && <EdgeFade edge="top" height={HEADER_GAP} />}
          {footer && <EdgeFade edge="bottom" height={CARD_GAP} />}
        </View>
        {footer && (
          <View
            className="gap-2 px-5 pt-2"
            style={{paddingBottom: bottomMargin}}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HERO_GRADIENT} from '../../constants/theme';
import {useBottomMargin} from '../../hooks/app/useBottomMargin';
import {AppText} from '../AppText';
import {BandLogo} from '../drawings/BandLogo';
import {GuillochePattern} from '../drawings/GuillochePattern';
import {ThemeScope} from '../ThemeScope';

const COMPACT_HEIGHT = 740;
const COMPACT_FONT_SCALE = 1.5;
// Keeps the button under the last field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

/** The emblem on black, above an optional panel: the screens shown before the member's content. */
export function BrandScreen({children}: {children?: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT || fontScale >= COMPACT_FONT_SCALE;
  const panelOffsetRef = useRef(Infinity);
  const [isPanelUnderStatusBar, setIsPanelUnderStatusBar] = useState(false);

  return (
    <View className="flex-1" style={{backgroundColor: HERO_GRADIENT.end}}>
      <StatusBar barStyle="light-content" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={({nativeEvent}) =>
          setIsPanelUnderStatusBar(
            nativeEvent.contentOffset.y + top > panelOffsetRef.current,
          )
        }
        style={{flex: 1}}
        contentContainerStyle={{flexGrow: 1}}>
        <View className="grow overflow-hidden">
          <ThemeScope
            scheme="dark"
            className="grow"
            style={{marginTop: top, minHeight: isCompact ? 136 : 270}}>
            <View className="absolute inset-0 items-center justify-center">
              <GuillochePattern size={isCompact ? 290 : 560}>
                <BandLogo width={isCompact ? 76 : 134} />
                <AppText
                  variant={isCompact ? 'title' : 'numeral'}
                  maxFontSizeMultiplier={1}>
                  {t('appName')}
                </AppText>
              </GuillochePattern>
            </View>
          </ThemeScope>
          {children && (
            <View
              onLayout={({nativeEvent}) => {
                panelOffsetRef.current = nativeEvent.layout.y;
              }}
              className="gap-4 rounded-t-sheet bg-surface px-5 pt-6"
              style={{paddingBottom: bottomMargin}}>
              {children}
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
      {/* The status bar's white text would be illegible over the panel. */}
      {isPanelUnderStatusBar && (
        <View
          className="absolute left-0 right-0 top-0"
          style={{height: top, backgroundColor: HERO_GRADIENT.end}}
        />
      )}
    </View>
  );
}

import type {IconProps} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';

const CORNERS_PATH =
  'M2 8V6.5C2 4 4 2 6.5 2H8M16 2h1.5C20 2 22 4 22 6.5V8M22 16v1.5c0 2.5-2 4.5-4.5 4.5H16M8 22H6.5C4 22 2 20 2 17.5V16';
const FACE_PATH = 'M8.5 8.5v2M15.5 8.5v2M8 14.8c2 2.6 6 2.6 8 0';

/** Drawn in the style of Iconsax, which has no icon for face recognition. */
export function FaceScanIcon({size, color, variant}: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={CORNERS_PATH + FACE_PATH}
        fill="none"
        stroke={color}
        strokeWidth={variant === 'Bold' ? 2.2 : 1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

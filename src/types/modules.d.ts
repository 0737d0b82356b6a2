declare module '*.css';

declare module 'iconsax-react-native/dist/esm/*' {
  import type {Icon} from 'iconsax-react-native';

  const IconComponent: Icon;
  export default IconComponent;
}

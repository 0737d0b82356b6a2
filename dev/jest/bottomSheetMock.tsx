// The library's own mock shows a sheet's content whether or not it is presented.
import {Fragment, useImperativeHandle, useState} from 'react';
import {FlatList, ScrollView} from 'react-native';

export const BottomSheetModalProvider = Fragment;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;

export default function BottomSheet({children}) {
  return children;
}

export function BottomSheetModal({ref, children, onDismiss}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      queueMicrotask(onDismiss);
    },
  }));
  return isPresented ? children : null;
}

import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../src/components/Button';
import {ActionSheet} from '../../src/components/overlays/ActionSheet';
import {SEED_LOGINS} from '../seed/logins';
import {buildSeedPassCode} from '../seed/passTokens';

const SAMPLE_CODES = {
  'Elena Marsh’s pass for The Winter Table': buildSeedPassCode(
    'winterTable',
    SEED_LOGINS.collector.memberId,
  ),
  'Amara Osei’s pass for The Winter Table': buildSeedPassCode(
    'winterTable',
    'guest0',
  ),
  'Amara Osei’s pass for Rum and Robustos': buildSeedPassCode(
    'rumAndRobustos',
    'guest0',
  ),
  'A code that is not a pass': 'https://anilla.example/menu',
};

interface FakeViewfinderProps {
  isTorchOn: boolean;
  onCodeSelect: (code: string) => void;
}

/** Offers the seeded passes in place of the camera's picture. */
export function FakeViewfinder({
  isTorchOn,
  onCodeSelect,
}: FakeViewfinderProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View
      className={`absolute inset-0 items-center justify-center pb-32 ${isTorchOn ? 'bg-border' : 'bg-surface-muted'}`}>
      <Button
        variant="text"
        label="Simulate"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title="Show the camera"
        actions={Object.entries(SAMPLE_CODES).map(([label, code]) => ({
          label,
          icon: 'qrCode',
          onPress: () => onCodeSelect(code),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

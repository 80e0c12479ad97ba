import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function selectAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} onPress={() => selectAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}

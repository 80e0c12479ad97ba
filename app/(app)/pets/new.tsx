import type { ReactNode } from 'react';

import { PetEditor } from '@/components/editor/PetEditor';

export default function NewPetRoute(): ReactNode {
  return <PetEditor />;
}

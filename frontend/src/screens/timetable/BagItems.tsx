import type { ReactNode } from 'react';
import { Inline } from '../../components/design/Inline';
import { Pill } from '../../components/design/Pill';

export function BagItems({ items }: { items: string[] }): ReactNode {
  return (
    <Inline>
      {items.map((item, index) => (
        <Pill key={index} icon="bag-handle" tone="blue" label={item} />
      ))}
    </Inline>
  );
}

import { useState, type ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { Card } from '../design/Card';
import type { IconName } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { IconWell } from '../design/IconWell';
import { Row } from '../design/Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface Props {
  label: string;
  items: MenuItem[];
  /** A menu of things to add, under a rose plus. Any other is under three dots. */
  adds?: boolean;
  isBusy?: boolean;
}

/** A round button that opens a sheet of actions. */
export function Menu({ label, items, adds = false, isBusy }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon={adds ? 'add' : 'ellipsis-horizontal'}
        isMain={adds}
        isBusy={isBusy}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Card hasRows>
            {items.map((item) => (
              <Row
                key={item.label}
                title={item.label}
                leading={<IconWell icon={item.icon} tone={item.tone} />}
                onPress={() => choose(item)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

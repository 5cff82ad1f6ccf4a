import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { ListRow, RowGroup } from './ListRow';

const COLLAPSED_ROW_COUNT = 5;

interface RecordGroupProps {
  addLabel: string;
  onAdd(): void;
  /** One row per record, oldest first. */
  children: ReactElement[];
}

/** Shows the newest rows of a list that grows over a career, and a row that adds to it. */
export function RecordGroup({ addLabel, onAdd, children }: RecordGroupProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, children.length - COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {hiddenCount > 0 && (
        <ListRow title={`Show ${hiddenCount} earlier`} onPress={() => setIsExpanded(true)} />
      )}
      {children.slice(hiddenCount)}
      <ListRow icon={PlusIcon} tone="positive" title={addLabel} onPress={onAdd} />
    </RowGroup>
  );
}

import ListRow from './ListRow';

/** A row whose action deletes something. */
export default function DangerRow(rowProps) {
  return <ListRow tone="danger" titleColor="danger" {...rowProps} />;
}

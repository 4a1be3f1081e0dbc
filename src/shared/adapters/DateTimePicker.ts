/** A modal picker that is visible while it is mounted. */
export type DateTimePickerProps = {
  mode: 'time' | 'datetime';
  initialValue: Date;
  minimumValue?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

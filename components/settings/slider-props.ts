export interface SliderProps {
  label: string;
  min: number;
  max: number;
  value: number;
  /** Called at each step of a drag. */
  onSlide(value: number): void;
  /** Called when the user lets go. */
  onSettle(value: number): void;
}

/**
 * The shape that a translation of the English `Source` must have. Indonesian and Chinese have one
 * plural form, so they omit the `_one` keys.
 */
export type Translation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

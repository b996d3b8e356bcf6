/** The keys of `English`, plus `_few` and `_many` beside each `_one`. */
export type PolishTranslation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : PolishTranslation<English[Key]>;
} & {
  [
    Key in keyof English as Key extends `${infer Stem}_one` ? `${Stem}_${'few' | 'many'}` : never
  ]: string;
};

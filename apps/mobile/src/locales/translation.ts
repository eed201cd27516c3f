/** The keys of an English file, each with any text: a missing or extra key fails to compile. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** The keys of the English strings, without the singular forms that Japanese lacks. */
export type Translation<Strings> = {
  [Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
    ? string
    : Translation<Strings[Key]>
}

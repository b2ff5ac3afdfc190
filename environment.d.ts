/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

/** babel-plugin-inline-import replaces the import with the file's text. */
declare module '*.sql' {
  const statements: string
  export default statements
}

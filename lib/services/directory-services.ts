export type DirectoryServices = object;

@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser otherwise keeps a flexible text as wide as its longest word, such as an e-mail address. */
@layer components {
  .flex-1,
  .shrink {
    min-width: 0;
  }
}

export function declareLanguage(language) {
  document.documentElement.lang = language;
}

export function declareTitle(title) {
  document.title = title;
}

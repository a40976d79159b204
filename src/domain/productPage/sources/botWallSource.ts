import type { PageElement } from "../parsePage";
import type { ProductSource } from "./ProductSource";

const CHALLENGE_MARKER = /captcha|turnstile|challenge-(form|container)|_incapsula_resource/i;
const CHALLENGE_ATTRIBUTES = new Map([
  ["form", ["action", "id"]],
  ["iframe", ["src"]],
  ["script", ["src"]],
  ["div", ["id", "class"]],
]);
// A bot wall is a small page. A large page with a captcha is a shop page with a review or newsletter form.
const MAX_BOT_WALL_ELEMENT_COUNT = 300;

const TITLE_SEPARATOR = / [|–—·-] |: /;
const ERROR_TITLES = [
  /^(just a moment|one moment,? please|attention required|pardon our interruption|checking your browser.*)\W*$/i,
  /^((ro)?bot|security|human|browser|captcha) (check(point)?|verification|challenge|measure)\W*$/i,
  /^(are you (a )?(human|(ro)?bot)|robot or human|(please )?verify (that )?you are (a )?human|captcha)\W*$/i,
  /^(access (to this page has been )?(denied|blocked)|request (rejected|blocked)|verification required)\W*$/i,
  /^(error )?([45]\d\d )?(forbidden|(page |product )?not found|service unavailable|too many requests)\W*$/i,
];

/** The result is true for a small page that holds a captcha or a browser challenge. */
export function createBotWallSource(): ProductSource<boolean> {
  let elementCount = 0;
  let hasChallenge = false;
  return {
    visitElement(element): void {
      elementCount += 1;
      hasChallenge = elementCount <= MAX_BOT_WALL_ELEMENT_COUNT && (hasChallenge || isChallenge(element));
    },
    getResult: () => hasChallenge,
  };
}

/** Recognizes the titles of bot walls and error pages that are served with status 200. */
export function isErrorTitle(title: string): boolean {
  return title.split(TITLE_SEPARATOR).some((part) => ERROR_TITLES.some((pattern) => pattern.test(part)));
}

function isChallenge(element: PageElement): boolean {
  const attributeNames = CHALLENGE_ATTRIBUTES.get(element.tagName) ?? [];
  return attributeNames.some((name) => CHALLENGE_MARKER.test(element.getAttribute(name)));
}

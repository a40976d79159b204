import { fetch } from "expo/fetch";
import type { PageFetcher } from "../PageFetcher";
import { createPageFetcher } from "./createPageFetcher";

export const devicePageFetcher: PageFetcher = createPageFetcher(fetch);

import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

import { patchFormatToParts } from "./patchFormatToParts";

patchFormatToParts();
dayjs.extend(utc);
dayjs.extend(timezone);

export { dayjs };

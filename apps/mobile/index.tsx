import { registerRootComponent } from "expo";

import { App } from "@/App";
import { parseApiUrl } from "@/services/apiUrl";
import { createDeviceServices } from "@/services/device/createDeviceServices";

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App services={services} />);

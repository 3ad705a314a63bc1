import { showToast } from "@/components/overlays/toast";
import { formatTimeZone, isTimeZoneSupported } from "@/lib/time";
import { useUser } from "@/sync/hooks";
import { buildProfileUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

export function useChangeTimeZone(): (timeZone: string) => void {
  const user = useUser();
  const { mutate } = useMutations();

  return (timeZone) => {
    const city = formatTimeZone(timeZone);
    if (!isTimeZoneSupported(timeZone)) {
      showToast({ message: `Update your phone to use ${city} time.`, isError: true });
      return;
    }
    mutate(buildProfileUpdate(user, { timeZone }));
    showToast({ message: `Sundue now uses ${city} time.` });
  };
}

import type { IconVariant } from "@photo-vault/vault";

import calculator from "../../assets/icons/calculator.png";
import clock from "../../assets/icons/clock.png";
import compass from "../../assets/icons/compass.png";
import vault from "../../assets/icons/default.png";
import notes from "../../assets/icons/notes.png";
import weather from "../../assets/icons/weather.png";

export const iconPictures: Record<IconVariant, number> = {
  default: vault,
  calculator,
  notes,
  weather,
  clock,
  compass,
};

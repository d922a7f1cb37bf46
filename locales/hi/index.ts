import auth from "./auth.json";
import bill from "./bill.json";
import common from "./common.json";
import delivery from "./delivery.json";
import floor from "./floor.json";
import guests from "./guests.json";
import home from "./home.json";
import kitchen from "./kitchen.json";
import menu from "./menu.json";
import offers from "./offers.json";
import orders from "./orders.json";
import payments from "./payments.json";
import photo from "./photo.json";
import pos from "./pos.json";
import reports from "./reports.json";
import reservations from "./reservations.json";
import restaurant from "./restaurant.json";
import settings from "./settings.json";
import shifts from "./shifts.json";
import stock from "./stock.json";
import sync from "./sync.json";
import tables from "./tables.json";
import team from "./team.json";
import voice from "./voice.json";

export const hi = {
  auth,
  bill,
  common,
  delivery,
  floor,
  guests,
  home,
  kitchen,
  menu,
  offers,
  orders,
  payments,
  photo,
  pos,
  reports,
  reservations,
  restaurant,
  settings,
  shifts,
  stock,
  sync,
  tables,
  team,
  voice,
};

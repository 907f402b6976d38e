import type { ImportField, MachineCategory } from '@rigyard/core';
import { spellings } from '../sheets/words';

/** Yards head a unit number with one word of each list, as in "Equip. #" and "Asset tag". */
const NUMBERED = spellings(
  'unit, fleet, asset, equipment, equip, eqpt, eqp, eq, plant, machine, mach, stock, inventory, item',
);
const NUMBERINGS = spellings('number, no, nr, num, nbr, id, tag, tag no, code');

/**
 * The usual headings, the most telling first. A bare "price", "cost" or "value" is left out on
 * purpose: it is as likely to be what the machine was bought for.
 */
export const HEADINGS: Record<ImportField, string[]> = {
  // Beside "Item name", a bare "Name" is of whoever holds the machine.
  name: spellings(`machine name, equipment name, asset name, item name, unit name, name, machine, title,
    equipment, asset, bezeichnung, maschine, gerät, nom, désignation, nombre, máquina, equipo, nome,
    macchina, naam, namn, navn, nazwa, название, наименование, 名称, item`),
  unitNumber: [
    ...NUMBERED.flatMap((thing) => NUMBERINGS.map((numbering) => thing + numbering)),
    ...spellings('tag, tag no, tag number, inventarnummer, inventar-nr, n° de parc'),
  ],
  category: spellings(`category, machine category, equipment category, asset category, kategorie,
    catégorie, categoría, kategoria, kategori, категория`),
  typeName:
    spellings(`type, machine type, equipment type, equip type, asset type, unit type, subcategory,
    kind, class, equipment class, typ, tipo, soort, тип`),
  make: spellings(`make, brand, manufacturer, brand name, maker, mfr, mfg, oem, hersteller, marke, marque,
    fabricant, marca, fabricante, merk, marka, producent, марка, производитель`),
  model: spellings(
    `model, model name, model number, model no, modell, modèle, modelo, modello, модель`,
  ),
  year: spellings(`year, model year, year of manufacture, manufacture year, year built, build year,
    year made, yom, yr, built, baujahr, jahr, année, año, anno, bouwjaar, jaar, år, rok, год`),
  serial: spellings(`serial number, serial, serial no, serial nr, serial num, s/n, vin, serial/vin,
    vin/serial, chassis number, seriennummer, serien-nr, numéro de série, n° de série, número de serie,
    numero di serie, matricola, serienummer, numer seryjny, серийный номер`),
  hourMeter: spellings(`hour meter, hour metre, hour meter reading, meter hours, engine hours,
    operating hours, running hours, machine hours, current hours, total hours, hours, hrs,
    meter reading, meter, smu, betriebsstunden, stunden, heures, compteur, horas, horómetro, ore,
    draaiuren, uren, motogodziny, моточасы`),
  readOn: spellings('meter read on, read on, meter date, reading date'),
  locationText:
    spellings(`location, location text, location name, current location, site, yard, depot, branch, address,
    place, standort, ort, lieu, emplacement, ubicación, localização, ubicazione, locatie, lokalizacja,
    местоположение`),
  latitude: spellings('latitude, lat'),
  longitude: spellings('longitude, lng, lon'),
  dailyRate: spellings(`daily rate, day rate, rate per day, rate/day, price per day, price/day,
    daily price, day price, daily rental rate, daily hire rate, daily rent, rent per day, hire per day,
    per day, daily, tagessatz, tagespreis, tagesmiete, preis pro tag, tarif journalier, prix par jour,
    tarifa diaria, precio por día, tariffa giornaliera, diária, dagprijs, dagtarief, stawka dzienna,
    rental rate, hire rate, rate, day, 1 day`),
  weeklyRate:
    spellings(`weekly rate, week rate, rate per week, rate/week, rate weekly, price per week,
    price/week, weekly price, weekly rental rate, weekly hire rate, per week, weekly, week, 1 week, wk,
    wk rate, wochenpreis, wochenmiete, tarif hebdomadaire, tarifa semanal, weekprijs`),
  monthlyRate:
    spellings(`4-week rate, 4-weekly rate, four week rate, 4 wk rate, 28-day rate, 4 weeks,
    4 week, 4 wk, 28 days, 28 day, monthly rate, month rate, rate per month, rate/month, rate monthly,
    price per month, price/month, monthly price, monthly rental rate, per month, monthly, month,
    monatspreis, monatsmiete, tarif mensuel, tarifa mensual, maandprijs`),
  deposit:
    spellings(`deposit, security deposit, damage deposit, deposit amount, bond, kaution, caution,
    fianza, depósito, cauzione, caução, borg, kaucja, залог`),
  listed: spellings(
    'listed, listed on marketplace, on marketplace, marketplace, published, for rent, for hire',
  ),
  description: spellings(
    'description, equipment description, item description, desc, beschreibung',
  ),
  notes: spellings(
    'private notes, notes, note, comments, comment, remarks, bemerkungen, remarques',
  ),
  purchasedOn:
    spellings(`purchase date, date purchased, purchased on, date of purchase, acquisition date,
    date acquired, purchased, acquired, kaufdatum, date d'achat`),
  purchasePrice:
    spellings(`purchase price, purchase cost, acquisition cost, original cost, price paid,
    oec, kaufpreis, prix d'achat`),
  archived: spellings('archived'),
};

/** A cell names a category when it holds one of these words, as in "Mini excavators". */
export const CATEGORY_WORDS: Record<MachineCategory, string[]> = {
  excavator:
    spellings(`excavator, digger, backhoe, trackhoe, miniex, bagger, minibagger, pelle, pelleteuse, excavadora, escavatore,
    escavadeira, graafmachine, koparka, экскаватор`),
  loader:
    spellings(`loader, steer, skidsteer, ctl, telehandler, lader, radlader, chargeuse, cargadora,
    ładowarka, погрузчик`),
  crane: spellings('crane, kran, grue, grúa, gru, kraan, dźwig, кран'),
  truck: spellings('truck, lorry, dumper, tipper, pickup, lkw, camión, vrachtwagen, грузовик'),
  generator: spellings(
    'generator, genset, stromerzeuger, générateur, électrogène, generador, generatore, генератор',
  ),
  compressor: spellings('compressor, kompressor, compresseur, compresor, compressore, компрессор'),
  other: spellings('other'),
};

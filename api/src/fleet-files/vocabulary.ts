import { wordsOf, type ImportField, type MachineCategory } from '@rigyard/core';

/** Compared without case, accents, spaces or punctuation. */
export const spellingKey = (text: string): string => wordsOf(text).join('');

const spellings = (list: string): string[] => list.split(',').map(spellingKey);

/**
 * The usual headings, the most telling first. A bare "price", "cost" or "value" is left out on
 * purpose: it is as likely to be what the machine was bought for.
 */
export const HEADINGS: Record<ImportField, string[]> = {
  name: spellings(`name, machine name, equipment name, asset name, item name, unit name, machine, title,
    equipment, asset, bezeichnung, maschine, gerät, nom, désignation, nombre, máquina, equipo, nome,
    macchina, naam, namn, navn, nazwa, название, наименование, 名称, item, description, unit`),
  category: spellings(`category, machine category, equipment category, asset category, machine type,
    equipment type, asset type, type, kind, class, kategorie, catégorie, categoría, kategoria, kategori,
    typ, tipo, soort, категория, тип`),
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
    spellings(`location, location text, current location, site, yard, depot, branch, address,
    place, standort, ort, lieu, emplacement, ubicación, localização, ubicazione, locatie, lokalizacja,
    местоположение`),
  latitude: spellings('latitude, lat'),
  longitude: spellings('longitude, lng, lon'),
  dailyRate: spellings(`daily rate, day rate, rate per day, rate/day, price per day, price/day,
    daily price, day price, daily rental rate, daily hire rate, daily rent, rent per day, hire per day,
    per day, daily, tagessatz, tagespreis, tagesmiete, preis pro tag, tarif journalier, prix par jour,
    tarifa diaria, precio por día, tariffa giornaliera, diária, dagprijs, dagtarief, stawka dzienna,
    rental rate, hire rate, rate`),
  deposit:
    spellings(`deposit, security deposit, damage deposit, deposit amount, bond, kaution, caution,
    fianza, depósito, cauzione, caução, borg, kaucja, залог`),
  listed: spellings(
    'listed, listed on marketplace, on marketplace, marketplace, published, for rent, for hire',
  ),
  archived: spellings('archived'),
};

/** A cell names a category when it holds one of these words, as in "Mini excavators". */
export const CATEGORY_WORDS: Record<MachineCategory, string[]> = {
  excavator:
    spellings(`excavator, digger, bagger, minibagger, pelle, pelleteuse, excavadora, escavatore,
    escavadeira, graafmachine, koparka, экскаватор`),
  loader: spellings('loader, lader, radlader, chargeuse, cargadora, ładowarka, погрузчик'),
  crane: spellings('crane, kran, grue, grúa, gru, kraan, dźwig, кран'),
  truck: spellings('truck, lorry, lkw, camión, vrachtwagen, грузовик'),
  generator: spellings(
    'generator, genset, stromerzeuger, générateur, électrogène, generador, generatore, генератор',
  ),
  compressor: spellings('compressor, kompressor, compresseur, compresor, compressore, компрессор'),
  other: spellings('other'),
};

export const YES = spellings(
  'yes, y, true, 1, x, on, ja, wahr, oui, vrai, sí, sim, verdadero, vero, waar, tak, да',
);
export const NO = spellings(
  'no, n, false, 0, off, nein, falsch, non, faux, não, falso, nee, nej, onwaar, nie, нет',
);

/** What people write in a cell that has nothing to say. A lone dash gives the empty key. */
export const NOTHING = spellings('-, n/a, null, none, nil, nan, tbc, tbd, unknown');

export const TOTALS = spellings(
  'total, totals, subtotal, grand total, sum, summe, gesamt, totale, totaal, razem, итого',
);

DROP TABLE database_epoch;
DROP TABLE songs;
